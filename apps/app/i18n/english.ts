import { common } from './en/common';
import { errors, fieldErrors } from './en/errors';
import { plans } from './en/plans';
import { shell } from './en/shell';
import { source } from './en/source';
import { tutor } from './en/tutor';

export const english = {
  common,
  errors,
  fieldErrors,
  plans,
  shell,
  source,
  tutor,
};
