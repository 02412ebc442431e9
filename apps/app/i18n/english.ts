import { common } from './en/common';
import { draft } from './en/draft';
import { errors, fieldErrors } from './en/errors';
import { generate } from './en/generate';
import { cards, deck, editor, home, library, search, trash } from './en/library';
import { plans } from './en/plans';
import { shell } from './en/shell';
import { source } from './en/source';
import { tutor } from './en/tutor';

export const english = {
  cards,
  common,
  deck,
  draft,
  editor,
  errors,
  fieldErrors,
  generate,
  home,
  library,
  plans,
  search,
  shell,
  source,
  trash,
  tutor,
};
