import { Command } from 'commander';

export const extractCommand = new Command('extract')
  .description('print the text of a PDF or PPTX file as JSON, by page or slide')
  .argument('<file>', 'the file to read')
  .action(async (file: string) => {
    const { readDocument } = await import('../documents/read-document');
    const { pages } = await readDocument(file);
    console.log(JSON.stringify({ pages }, null, 2));
  });
