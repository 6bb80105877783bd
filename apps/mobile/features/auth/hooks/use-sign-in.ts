import { createApi, type EmailSignIn, type SignInOptions, type SocialProvider } from '@gallery/contract';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { checkConnection } from '@/services/connectivity';
import { saveServerUrl } from '@/services/server-address';
import { publicApi, startSession } from '@/services/session';
import { askProvider, takeReturnedAnswer } from '@/services/social-sign-in';
import { keptInvitation } from '../invitation';

export function useSignInOptions(server: string | undefined): UseQueryResult<SignInOptions> {
  return useQuery({
    queryKey: ['sign-in-options', server],
    queryFn: ({ signal }) => createApi({ baseUrl: () => server! })('GET /auth/options', { signal }),
    enabled: server !== undefined,
    // Being online is judged by the saved address, which may not be this one.
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
  });
}

export async function chooseServer(server: string): Promise<void> {
  await saveServerUrl(server);
  void checkConnection();
}

export function useEmailSignIn(): UseMutationResult<void, Error, EmailSignIn & { server: string }> {
  return useMutation({
    // The variables hold the password.
    gcTime: 0,
    mutationFn: async ({ server, ...body }) => {
      await chooseServer(server);
      await startSession(
        await publicApi('POST /auth/email', { body: { ...body, invitation: await keptInvitation() } }),
      );
    },
  });
}

/** With null, it finishes a sign-in that the browser has just come back from, if there is one. */
export function useSocialSignIn(): UseMutationResult<void, Error, { server: string; provider: SocialProvider } | null> {
  return useMutation({
    mutationFn: async (choice) => {
      if (choice) await chooseServer(choice.server);
      const body = choice ? await askProvider(choice.provider) : takeReturnedAnswer();
      if (body)
        await startSession(
          await publicApi('POST /auth/social', { body: { ...body, invitation: await keptInvitation() } }),
        );
    },
  });
}
