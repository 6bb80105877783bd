import { system } from './001-system';
import { accounts } from './002-accounts';
import { events } from './003-events';
import { photos } from './004-photos';
import { progress } from './005-progress';
import { culling } from './006-culling';
import { subjects } from './007-subjects';
import { edits } from './008-edits';
import { feedback } from './012-feedback';
import { guests } from './009-guests';
import { branding } from './010-branding';
import { tether } from './011-tether';
import { books } from './013-books';
import { undo } from './016-undo';
import { undoMerge } from './015-undo-merge';
import { eventSettings } from './017-event-settings';
import { signUpLinks } from './018-accounts';
import { keys } from './019-keys';
import { pipeline } from './020-pipeline';
import { subjectsKeptOut } from './021-subjects';
import { focus } from './022-culling';
import { editOutcomes } from './023-edits';
import { namedBooks } from './024-books';
import { clients } from './025-guests';

/** Applied in name order, one SQL statement at a time. A released migration is never changed. */
export const migrations: Record<string, string[]> = {
  '001-system': system,
  '002-accounts': accounts,
  '003-events': events,
  '004-photos': photos,
  '005-progress': progress,
  '006-culling': culling,
  '007-subjects': subjects,
  '008-edits': edits,
  '012-feedback': feedback,
  '009-guests': guests,
  '010-branding': branding,
  '011-tether': tether,
  '013-books': books,
  '015-undo-merge': undoMerge,
  '016-undo': undo,
  '017-event-settings': eventSettings,
  '018-accounts': signUpLinks,
  '019-keys': keys,
  '020-pipeline': pipeline,
  '021-subjects': subjectsKeptOut,
  '022-culling': focus,
  '023-edits': editOutcomes,
  '024-books': namedBooks,
  '025-guests': clients,
};
