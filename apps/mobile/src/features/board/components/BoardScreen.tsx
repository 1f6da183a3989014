import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFrame } from '@/shared/components/feedback/QueryFrame';
import { PushedHeader } from '@/shared/components/layout/PushedHeader';
import { Screen } from '@/shared/components/layout/Screen';
import { ScrollArea } from '@/shared/components/layout/ScrollArea';
import { useRefresh } from '@/shared/components/layout/useRefresh';
import { useBoardScope } from '../hooks/useBoardScope';
import { RoundBoard } from './RoundBoard';

export function BoardScreen(): ReactNode {
  const { t } = useTranslation();
  const { scope, rounds, error } = useBoardScope();
  const { startRefresh } = useRefresh();
  if (scope) return <RoundBoard scope={scope} rounds={rounds} />;
  return (
    <Screen header={<PushedHeader title={t('board.title')} />}>
      <ScrollArea width="wide">
        <QueryFrame query={{ data: undefined, error, refetch: startRefresh }}>
          {() => null}
        </QueryFrame>
      </ScrollArea>
    </Screen>
  );
}
