import { getProfile, type Profile } from '../db/profile';
import { useQuery } from './use-query';

export function useProfile(): Profile {
  return useQuery('profile', getProfile);
}
