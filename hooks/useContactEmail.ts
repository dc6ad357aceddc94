import { generatedApi } from '../services/api/generated';

interface ContactEmail {
  email: string | undefined;
  isLoading: boolean;
  retry: () => void;
}

/** The operator's contact address, which is a setting of the server. */
export function useContactEmail(): ContactEmail {
  const { data, isFetching, refetch } = generatedApi.endpoints.getContact.useQuery();
  return { email: data?.email, isLoading: isFetching, retry: () => void refetch() };
}
