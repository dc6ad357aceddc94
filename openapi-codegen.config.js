// These operations do not exchange JSON through fetch, or are for operators only.
const EXCLUDED_OPERATIONS = [
  'createScan',
  'exportAccount',
  'getLiveness',
  'getMedia',
  'getReadiness',
  'openFeedSocket',
  'uploadMedia',
];

/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: './server/api/openapi.yaml',
  apiFile: './services/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './services/api/generated.ts',
  exportName: 'generatedApi',
  filterEndpoints: operationName => !EXCLUDED_OPERATIONS.includes(operationName),
  exportAllSchemas: true,
};
