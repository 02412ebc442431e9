import { common } from './en/common';
import { errors, fieldErrors } from './en/errors';
import { shell } from './en/shell';
import { source } from './en/source';

export const english = {
  common,
  errors,
  fieldErrors,
  shell,
  source,
};
