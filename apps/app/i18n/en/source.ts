export const source = {
  open: 'Source',
  title: 'Where this card comes from',
  page: 'Page or slide {{page}}',
};
