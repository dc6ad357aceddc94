import { createDatabaseIfMissing, dropDatabase } from './database';

const SERVER_URL = 'postgres://ana@database.test:5432';

const mockClient = { user: 'ana', connect: jest.fn(), query: jest.fn(), end: jest.fn() };

jest.mock('pg', () => ({ ...jest.requireActual('pg'), Client: jest.fn(() => mockClient) }));

beforeEach(() => {
  jest.clearAllMocks();
  mockClient.connect.mockResolvedValue(undefined);
});

test('dropDatabase drops a development database', async () => {
  await dropDatabase(`${SERVER_URL}/peaberry_dev`);

  expect(mockClient.query).toHaveBeenCalledWith(expect.stringMatching(/^DROP .* "peaberry_dev"/));
});

test.each(['peaberry', 'shop'])('dropDatabase refuses the database %s', async name => {
  await expect(dropDatabase(`${SERVER_URL}/${name}`)).rejects.toThrow('must start with peaberry_');

  expect(mockClient.query).not.toHaveBeenCalled();
});

test('a URL without a database name is refused', async () => {
  await expect(createDatabaseIfMissing(SERVER_URL)).rejects.toThrow('names no database');
});

test.each([
  ['SASL: SCRAM-SERVER-FIRST-MESSAGE: client password must be a string', 'missing or wrong'],
  ['password authentication failed for user "ana"', 'missing or wrong'],
  ['connect ECONNREFUSED', 'Start it'],
])('the connection error "%s" is reported with "%s"', async (message, expectedText) => {
  mockClient.connect.mockRejectedValue(new Error(message));

  await expect(createDatabaseIfMissing(`${SERVER_URL}/peaberry_dev`)).rejects.toThrow(expectedText);
});
