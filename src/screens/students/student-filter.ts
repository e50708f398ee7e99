export type StudentFilter = 'all' | 'noCard' | 'inactive';
