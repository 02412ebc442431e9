import { common } from './en/common';
import { errors, fieldErrors } from './en/errors';
import { cards, deck, editor, home, library, search, trash } from './en/library';
import { plans } from './en/plans';
import { shell } from './en/shell';
import { source } from './en/source';
import { tutor } from './en/tutor';

export const english = {
  cards,
  common,
  deck,
  editor,
  errors,
  fieldErrors,
  home,
  library,
  plans,
  search,
  shell,
  source,
  tutor,
  trash,
};
