import { generatedApi, type Contact } from '../../services/api/generated';
import { toRemoteData, type RemoteData } from '../api/remoteData';

/** The operator's contact address, which is a setting of the server. */
export function useContactEmail(): RemoteData<Contact> {
  return toRemoteData(generatedApi.endpoints.getContact.useQuery());
}
