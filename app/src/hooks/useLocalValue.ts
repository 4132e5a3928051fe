import { PAGE_KEYS } from '../constants/pageKeys';
import { cellValue } from '../store/transaction';
import { usePages } from './usePages';

/** A value kept with `replica.setLocal`: undefined while it is being read, and null if it was never set. */
export const useLocalValue = <V>(name: string): V | null | undefined => {
  const page = usePages([PAGE_KEYS.local(name)])?.[0];
  return page && (cellValue<V>(page) ?? null);
};
