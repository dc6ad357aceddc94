/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: './server/api/openapi.yaml',
  apiFile: './services/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './services/api/generated.ts',
  exportName: 'generatedApi',
};
