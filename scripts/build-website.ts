import { buildWebsite } from './website';

await buildWebsite();
