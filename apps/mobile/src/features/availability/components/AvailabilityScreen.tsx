import { availabilityEndpoints } from '@centrespot/domain/availability/endpoints';
import type { AvailabilityBlock } from '@centrespot/domain/availability/types';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { QueryFrame } from '@/shared/components/feedback/QueryFrame';
import { PushedHeader } from '@/shared/components/layout/PushedHeader';
import { Screen } from '@/shared/components/layout/Screen';
import { ScrollArea } from '@/shared/components/layout/ScrollArea';
import { TwoColumns } from '@/shared/components/layout/TwoColumns';
import { useIsWideScreen } from '@/shared/components/layout/useIsWideScreen';
import { listCoveredAssignments, type AvailabilityOwner } from '../availability-owner';
import { toBlockFormValues, type BlockFormValues } from '../block-form';
import { useAvailabilityMonth } from '../hooks/useAvailabilityMonth';
import { AddBlockButtons } from './AddBlockButtons';
import { AvailabilityCalendar } from './AvailabilityCalendar';
import { BlockList } from './BlockList';
import { BlockSheet } from './BlockSheet';
import { DayAction } from './DayAction';
import { OverlapBanner } from './OverlapBanner';

interface AvailabilityScreenProps {
  owner: AvailabilityOwner;
  subtitle: string | undefined;
}

interface OpenForm {
  defaultValues: BlockFormValues;
  block?: AvailabilityBlock;
}

export function AvailabilityScreen({ owner, subtitle }: AvailabilityScreenProps): ReactNode {
  const { t } = useTranslation();
  const isWideScreen = useIsWideScreen();
  const query = useApiQuery(
    availabilityEndpoints.listBlocks,
    { params: { id: owner.refereeId } },
    { topics: ['availability', 'matches'] },
  );
  const month = useAvailabilityMonth(query.data?.blocks ?? [], owner.heldAssignments);
  const [openForm, setOpenForm] = useState<OpenForm | null>(null);

  function editBlock(block: AvailabilityBlock): void {
    setOpenForm({ block, defaultValues: toBlockFormValues(block) });
  }

  const dayAction = <DayAction day={month.selectedDay} owner={owner} onEdit={editBlock} />;
  return (
    <Screen
      header={<PushedHeader canRefresh title={t('availability.title')} subtitle={subtitle} />}
      footer={!isWideScreen && query.data && dayAction}
    >
      <ScrollArea width="wide">
        <QueryFrame query={query}>
          {({ blocks }) => (
            <>
              <OverlapBanner assignments={listCoveredAssignments(owner, blocks)} />
              <TwoColumns
                first={
                  <>
                    <AvailabilityCalendar {...month} />
                    {isWideScreen && dayAction}
                    <AddBlockButtons
                      dayKey={month.selectedDay.key}
                      onAdd={(defaultValues) => setOpenForm({ defaultValues })}
                    />
                  </>
                }
                second={<BlockList blocks={blocks} owner={owner} onEdit={editBlock} />}
              />
            </>
          )}
        </QueryFrame>
      </ScrollArea>
      {openForm && <BlockSheet {...openForm} owner={owner} onClose={() => setOpenForm(null)} />}
    </Screen>
  );
}
