import type { CallInput, User } from '@gallery/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { keepInvitation } from '@/features/auth/invitation';
import { api } from '@/services/api';
import type { PickedImage } from '@/services/pick-image';
import { ME_KEY, queryClient } from '@/services/query-client';
import { endSession } from '@/services/session';

const storeMe = (user: User): void => void queryClient.setQueryData(ME_KEY, user);

export function useUpdateProfile(): UseMutationResult<User, Error, CallInput<'PATCH /me'>['body']> {
  return useMutation({ mutationFn: (body) => api('PATCH /me', { body }), onSuccess: storeMe });
}

export function useChangePassword(): UseMutationResult<User, Error, CallInput<'POST /me/password'>['body']> {
  return useMutation({ gcTime: 0, mutationFn: (body) => api('POST /me/password', { body }), onSuccess: storeMe });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      await keepInvitation((await api('DELETE /me')).invitation);
      await endSession('deleted');
    },
  });
}

export function useSendFeedback(): UseMutationResult<unknown, Error, { text: string; screenshot: PickedImage | null }> {
  return useMutation({
    mutationFn: ({ text, screenshot }) => {
      const body = new FormData();
      body.append('text', text);
      if (screenshot) body.append('screenshot', screenshot.part);
      return api('POST /feedback', { body });
    },
  });
}
