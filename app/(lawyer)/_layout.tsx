import { Tabs } from 'expo-router/js-tabs';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUnseenDeletions } from '@/components/lawyer/mandates/useUnseenDeletions';
import { Icon, type IconName, typography, useTheme } from '@/components/ui';
import { useFirmCaseStore } from '@/store';

const TAB_BAR_HEIGHT = 58;

function createTabIcon(name: IconName) {
  return function TabIcon({ focused }: { focused: boolean }) {
    return <Icon name={name} size={22} color={focused ? 'primary' : 'textMuted'} />;
  };
}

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
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: typography.caption,
        tabBarBadgeStyle: {
          end: -10,
          backgroundColor: colors.accent,
          color: colors.onAccent,
          fontFamily: typography.label.fontFamily,
          fontSize: typography.caption.fontSize,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
        },
      }}
    >
      <Tabs.Screen
        name="pool"
        options={{ title: t('lawyer.tabs.pool'), tabBarIcon: createTabIcon('inbox') }}
      />
      <Tabs.Screen
        name="mandates"
        options={{
          title: t('lawyer.tabs.mandates'),
          tabBarIcon: createTabIcon('briefcase'),
          tabBarBadge: newsCount || undefined,
          tabBarAccessibilityLabel:
            newsCount > 0 ? t('lawyer.tabs.mandatesWithNews', { count: newsCount }) : undefined,
        }}
      />
      <Tabs.Screen
        name="preferences"
        options={{ title: t('lawyer.tabs.settings'), tabBarIcon: createTabIcon('settings') }}
      />
    </Tabs>
  );
}
