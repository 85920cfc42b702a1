import type { Visibility } from '@chatpace/contract';

export interface CrewTables {
  crews: {
    id: string;
    name: string;
    description: string | null;
    visibility: Visibility;
    slug: string | null;
    publicSince: Date | null;
    timeZone: string;
    ownerId: string;
    inviteCode: string;
    createdAt: Date;
  };
  memberships: { crewId: string; userId: string; visibleFrom: Date | null; joinedAt: Date };
  formerMembers: { crewId: string; userId: string; barred: boolean; leftAt: Date };
}
