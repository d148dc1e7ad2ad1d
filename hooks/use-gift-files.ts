import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/providers/services-provider';
import { createUploadOptions, shareDownload } from '@/services/file-transfer';
import type { GiftsState } from '@/store/gifts-store';
import type { LocalFile } from '@/types/gateways';
import {
  exportGiftSummary,
  type GiftImportPreview,
  previewGiftImport,
  type PreviewGiftImportData,
} from '@/types/generated';
import { buildReceptionCsv, type Envelope } from '@/utils/gifts/reception';
import {
  buildSummaryHtml,
  selectSummaryGifts,
  type SummaryScope,
} from '@/utils/gifts/summary-document';

import { useToday } from './use-date-formatter';
import { useCurrentUser } from './use-session';

// Android reports a CSV file under several types, depending on the app that saved it.
const LEDGER_MIME_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.ms-excel',
  'application/csv',
  'application/octet-stream',
  'text/*',
];

export type SummaryFormat = 'csv' | 'pdf';
export type DateOrder = NonNullable<NonNullable<PreviewGiftImportData['query']>['dateOrder']>;

export interface PreviewedFile {
  file: LocalFile;
  dateOrder?: DateOrder;
  /** A date of the file with several readings, which `dateOrder` decides between. */
  ambiguousDate?: string;
  preview: GiftImportPreview;
}

/** The result is null once the summary is shared, or the reason why it would be incomplete. */
export function useShareGiftSummaryMutation(scope: SummaryScope) {
  const { t, i18n } = useTranslation('gifts');
  const { apiClient, gateways, gifts } = useServices();
  const { displayName: ownerName } = useCurrentUser();
  const issueDate = useToday();
  const title = t(scope.businessOnly ? 'summary.businessTitle' : 'summary.title', {
    year: scope.year,
  });

  return useMutation({
    async mutationFn(format: SummaryFormat) {
      await gifts.sync();
      const state = gifts.store.getState();
      const summaryError = findSummaryError(state, format);
      if (summaryError) return summaryError;

      if (format === 'csv') {
        await shareDownload(gateways.files, `${title}.csv`, (options) =>
          exportGiftSummary({ client: apiClient, query: scope, ...options }),
        );
      } else {
        const document = {
          ...scope,
          gifts: selectSummaryGifts(state.entries, scope),
          ownerName,
          issueDate,
        };
        await gateways.files.sharePdf({
          name: `${title}.pdf`,
          html: buildSummaryHtml(i18n, document),
        });
      }
      return null;
    },
  });
}

/** The device builds the PDF, so only the server's CSV needs the queue to be empty. */
function findSummaryError({ ledger, entries, syncError }: GiftsState, format: SummaryFormat) {
  if (!ledger?.isComplete) return 'notFetched';
  if (entries.some(({ rejection }) => rejection)) return 'rejected';
  return format === 'csv' && (syncError || ledger.queue.length > 0) ? 'notSynced' : null;
}

export function useShareReceptionCsv(): (date: string, envelopes: Envelope[]) => Promise<void> {
  const { t, i18n } = useTranslation('gifts');
  const { files } = useServices().gateways;
  return (date, envelopes) =>
    files.shareFile({
      name: t('reception.fileName', { date }),
      mimeType: 'text/csv',
      content: buildReceptionCsv(i18n, envelopes),
    });
}

/** `previewedFile` keeps the last preview while another one loads or after it has failed. */
export function useGiftImportPreview() {
  const { apiClient, gateways, gifts } = useServices();
  const [previewedFile, setPreviewedFile] = useState<PreviewedFile | null>(null);

  const { mutate, isPending, error } = useMutation({
    async mutationFn(request: Partial<PreviewedFile>) {
      const file = request.file ?? (await gateways.files.pickFile(LEDGER_MIME_TYPES));
      if (!file) return;
      const { dateOrder } = request;
      const uploadOptions = await createUploadOptions(gateways.files, file);
      const { data: preview } = await previewGiftImport({
        client: apiClient,
        query: { dateOrder },
        ...uploadOptions,
      });
      // The preview marks the rows that the ledger already has, so the ledger must be current.
      await gifts.sync();
      const dateError = preview.rowErrors.find(({ reason }) => reason === 'ambiguous_date');
      setPreviewedFile({
        file,
        dateOrder,
        preview,
        ambiguousDate: request.ambiguousDate ?? dateError?.value,
      });
    },
  });

  return {
    previewedFile,
    isPending,
    error,
    chooseFile: () => mutate({}),
    chooseDateOrder: (dateOrder: DateOrder) => mutate({ ...previewedFile, dateOrder }),
  };
}
