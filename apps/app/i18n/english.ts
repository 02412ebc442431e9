import { accounts, profile } from './en/accounts';
import { common } from './en/common';
import { draft } from './en/draft';
import { errors, fieldErrors } from './en/errors';
import { flashcards } from './en/flashcards';
import { generate } from './en/generate';
import { cards, deck, editor, home, library, search, trash } from './en/library';
import { plans } from './en/plans';
import { quiz } from './en/quiz';
import { shell } from './en/shell';
import { source } from './en/source';
import { study } from './en/study';
import { sync } from './en/sync';
import { tutor } from './en/tutor';

export const english = {
  cards,
  accounts,
  common,
  deck,
  draft,
  editor,
  errors,
  fieldErrors,
  flashcards,
  generate,
  home,
  library,
  plans,
  search,
  quiz,
  profile,
  shell,
  source,
  study,
  sync,
  trash,
  tutor,
};
