import { useTranslation } from 'react-i18next';

import {
  Form,
  FormTextField,
  type GuardControls,
  SubmitButton,
  UnsavedChangesGuard,
} from '@/components/common/form';
import { ScreenHeader } from '@/components/common/screen-header';
import { ScreenIntro } from '@/components/common/screen-intro';
import { ScrollScreen } from '@/components/common/scroll-screen';
import { ReportReasonField } from '@/components/modules/safety/report-reason-field';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { useCreateBlockMutation } from '@/hooks/use-blocks';
import { useSubmitReportMutation } from '@/hooks/use-reports';
import { useToast } from '@/hooks/use-toast';
import {
  createReportSchema,
  MAX_REPORT_DETAILS_LENGTH,
  type ReportFormValues,
} from '@/schema/report';
import type { RootScreenProps } from '@/types/navigation';

const INITIAL_VALUES: ReportFormValues = { reason: null, details: '', shouldBlock: false };

export function ReportScreen({ navigation, route: { params: target } }: RootScreenProps<'Report'>) {
  const { t, i18n } = useTranslation('safety');
  const { showToast } = useToast();
  const submitReport = useSubmitReportMutation(target.eventId);
  const createBlock = useCreateBlockMutation();
  const { guestbookEntryId } = target;

  async function sendReport(
    { reason, details, shouldBlock }: ReportFormValues,
    { releaseGuard }: GuardControls,
  ) {
    if (!reason) return;
    // The report goes first, because a block can end the access that it requires.
    await submitReport.mutateAsync({ reason, details, guestbookEntryId });
    if (shouldBlock) await createBlock.mutateAsync(target);
    releaseGuard();
    showToast(t('report.sent'));
    if (shouldBlock && !guestbookEntryId) navigation.popToTop();
    else navigation.goBack();
  }

  const title = t(guestbookEntryId ? 'report.entryAction' : 'report.eventAction');
  return (
    <Form
      initialValues={INITIAL_VALUES}
      validationSchema={createReportSchema(i18n)}
      onSubmit={sendReport}
    >
      {({ values, setFieldValue }) => (
        <ScrollScreen
          header={<ScreenHeader title={title} backButton="close" />}
          footer={<SubmitButton label={t('report.submit')} />}
        >
          <UnsavedChangesGuard />
          <ScreenIntro title={t('report.title')}>
            {t('report.message', { name: target.authorName })}
          </ScreenIntro>
          <ReportReasonField />
          <FormTextField
            name="details"
            label={t('report.details')}
            characterLimit={MAX_REPORT_DETAILS_LENGTH}
            multiline
          />
          {target.canBlock && (
            <RowGroup>
              <SwitchRow
                label={t('report.alsoBlock', { name: target.authorName })}
                icon="ban-outline"
                value={values.shouldBlock}
                onChange={(shouldBlock) => setFieldValue('shouldBlock', shouldBlock)}
              />
            </RowGroup>
          )}
        </ScrollScreen>
      )}
    </Form>
  );
}
