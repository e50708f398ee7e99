import Fuse, { type IFuseOptions } from 'fuse.js';
import type { ApiSchemas } from '../api/api-types';

export type StaffMember = ApiSchemas['StaffMember'];

const FUSE_OPTIONS: IFuseOptions<StaffMember> = {
  keys: ['displayName', 'email'],
  ignoreDiacritics: true,
  ignoreLocation: true,
  threshold: 0.2,
};

/** An empty `query` returns everyone, with disabled accounts last. */
export function searchStaff(
  members: StaffMember[],
  query: string,
): StaffMember[] {
  const pattern = query.trim();
  if (pattern === '') {
    return [
      ...members.filter(member => member.active),
      ...members.filter(member => !member.active),
    ];
  }
  return new Fuse(members, FUSE_OPTIONS)
    .search(pattern)
    .map(({ item }) => item);
}

/** The server refuses to demote this account. */
export function isLastSuperadmin(
  members: StaffMember[],
  staffId: string,
): boolean {
  const superadminIds = members
    .filter(({ role, active }) => active && role === 'superadmin')
    .map(({ id }) => id);
  return superadminIds.length === 1 && superadminIds.includes(staffId);
}
