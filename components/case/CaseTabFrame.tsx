import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, ScreenFrame, SegmentedControl, type SegmentOption } from '@/components/ui';

import type { CaseTab } from './routes';

interface CaseTabFrameProps {
  title: string;
  menu: ReactNode;
  resultLabel: string;
  unreadCount: number;
  tab: CaseTab;
  children: ReactNode;
}

/** The header and the three tabs of a case, for both roles. The `tab` route parameter holds the choice. */
export function CaseTabFrame(props: CaseTabFrameProps) {
  const { title, menu, resultLabel, unreadCount, tab, children } = props;
  const { t } = useTranslation();
  const tabs: SegmentOption<CaseTab>[] = [
    { value: 'result', label: resultLabel },
    { value: 'chat', label: t('caseScreen.tabs.chat'), count: unreadCount },
    { value: 'documents', label: t('caseScreen.tabs.documents') },
  ];

  const header = (
    <Header title={title} action={menu}>
      <SegmentedControl
        kind="tabs"
        label={t('caseScreen.tabs.label')}
        options={tabs}
        value={tab}
        onChange={(value) => router.setParams({ tab: value })}
      />
    </Header>
  );
  return <ScreenFrame header={header}>{children}</ScreenFrame>;
}
