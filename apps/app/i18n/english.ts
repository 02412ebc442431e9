import { common } from './en/common';
import { errors, fieldErrors } from './en/errors';
import { shell } from './en/shell';

export const english = {
  common,
  errors,
  fieldErrors,
  shell,
};
