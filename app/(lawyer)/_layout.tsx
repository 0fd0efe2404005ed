import { Tabs } from 'expo-router/js-tabs';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUnseenDeletions } from '@/components/lawyer/mandates/useUnseenDeletions';
import { TabBarIcon } from '@/components/lawyer/TabBarIcon';
import { Text, useTheme } from '@/components/ui';
import { useFirmCaseStore } from '@/store';

const TAB_BAR_HEIGHT = 58;

export default function LawyerLayout() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const unreadCount = useFirmCaseStore((state) => state.unreadCount);
  const loadUnreadCount = useFirmCaseStore((state) => state.loadUnreadCount);
  const openList = useFirmCaseStore((state) => state.openList);
  const deletedList = useFirmCaseStore((state) => state.deletedList);
  const newsCount = unreadCount + useUnseenDeletions().length;

  useEffect(() => {
    void loadUnreadCount();
    // Stores the open mandates for offline use, also if their tab is never opened.
    void openList.getState().refresh();
    void deletedList.getState().refresh();
  }, [loadUnreadCount, openList, deletedList]);

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        // The bar's height is fixed, so its labels scale less than other text.
        tabBarLabel: ({ focused, children }) => (
          <Text
            variant="caption"
            color={focused ? 'primary' : 'textMuted'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
          >
            {children}
          </Text>
        ),
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
        },
      }}
    >
      <Tabs.Screen
        name="pool"
        options={{
          title: t('lawyer.tabs.pool'),
          tabBarIcon: ({ focused }) => <TabBarIcon name="inbox" isFocused={focused} />,
        }}
      />
      <Tabs.Screen
        name="mandates"
        options={{
          title: t('lawyer.tabs.mandates'),
          tabBarIcon: ({ focused }) => (
            <TabBarIcon name="briefcase" isFocused={focused} badgeCount={newsCount} />
          ),
          tabBarAccessibilityLabel:
            newsCount > 0 ? t('lawyer.tabs.mandatesWithNews', { count: newsCount }) : undefined,
        }}
      />
      <Tabs.Screen
        name="preferences"
        options={{
          title: t('lawyer.tabs.settings'),
          tabBarIcon: ({ focused }) => <TabBarIcon name="settings" isFocused={focused} />,
        }}
      />
    </Tabs>
  );
}
