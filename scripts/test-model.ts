import { findLlamaServer, installLlamaServer } from './test-model/llama-server';
import { findTestModel, makeTestModel } from './test-model/test-model';

const modelPath = findTestModel() ?? makeTestModel();
if (!findLlamaServer()) installLlamaServer();
console.log(modelPath);
