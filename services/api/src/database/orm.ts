import { PrismaClient } from '../generated/client.ts';

/** Prisma's client, on the same connections as `SqlDatabase`. */
export class Orm extends PrismaClient {}
