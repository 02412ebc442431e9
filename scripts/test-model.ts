import { findTestModel, makeTestModel } from './test-model/test-model';

console.log(findTestModel() ?? makeTestModel());
