import { z } from 'zod';

import { idSchema, joinCodeSchema } from './fields';

export const ownGroupSchema = z.object({
  id: idSchema,
  joinCode: z.string(),
  members: z.array(z.object({ userId: idSchema, firstName: z.string().nullable() })),
});
export type OwnGroup = z.infer<typeof ownGroupSchema>;

export const joinedGroupSchema = z.object({ id: idSchema, ownerFirstName: z.string().nullable() });
export type JoinedGroup = z.infer<typeof joinedGroupSchema>;

export const groupsSchema = z.object({ own: ownGroupSchema, joined: z.array(joinedGroupSchema) });
export type Groups = z.infer<typeof groupsSchema>;

export const joinRequestSchema = z.object({ code: joinCodeSchema });
