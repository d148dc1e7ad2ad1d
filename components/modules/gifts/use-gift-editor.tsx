import { type ReactNode, useState } from 'react';

import { GiftFormSheet } from '@/components/modules/gift-form/gift-form-sheet';
import type { GiftContent, LedgerEntry } from '@/types/gifts';

import { RejectionSheet } from './rejection-sheet';

type EditorState =
  | { mode: 'form'; initialContent: Partial<GiftContent>; original?: LedgerEntry }
  | { mode: 'review'; entry: LedgerEntry };

interface GiftEditor {
  /** The open sheet, for the caller to render. */
  sheet: ReactNode;
  openNewGift: (initialContent: Partial<GiftContent>) => void;
  /** Opens the form, or the review of a change that the server rejected. */
  openEntry: (entry: LedgerEntry) => void;
}

export function useGiftEditor(onSaved?: (content: GiftContent) => void): GiftEditor {
  const [state, setState] = useState<EditorState | null>(null);
  const closeSheet = () => setState(null);
  const editEntry = (entry: LedgerEntry) =>
    setState({ mode: 'form', initialContent: entry, original: entry });

  return {
    sheet:
      state?.mode === 'review' ? (
        <RejectionSheet entry={state.entry} onEdit={editEntry} onClose={closeSheet} />
      ) : (
        state && (
          <GiftFormSheet
            initialContent={state.initialContent}
            original={state.original}
            onSaved={onSaved}
            onClose={closeSheet}
          />
        )
      ),
    openNewGift: (initialContent) => setState({ mode: 'form', initialContent }),
    openEntry: (entry) =>
      entry.rejection ? setState({ mode: 'review', entry }) : editEntry(entry),
  };
}
