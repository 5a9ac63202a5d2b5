import { createServiceContext } from '@shared/state/createServiceContext';
import { useStore } from 'zustand';
import type { FollowService } from '../services/followService';
import type { Follow } from '../store/follow';

export const [FollowServiceContext, useFollowService] =
  createServiceContext<FollowService>('FollowServiceContext');

export function useFollows(): Follow[] {
  return useStore(useFollowService().state).follows;
}
