import { createServiceContext } from '@shared/state/createServiceContext';
import { useStore } from 'zustand';
import type { FollowService } from '../services/followService';
import { isAtFollowLimit, type Follow } from '../store/follow';

export const [FollowServiceContext, useFollowService] =
  createServiceContext<FollowService>('FollowServiceContext');

export function useFollows(): Follow[] {
  return useStore(useFollowService().state).follows;
}

export function useIsAtFollowLimit(): boolean {
  return useStore(useFollowService().state, ({ follows }) => isAtFollowLimit(follows));
}
