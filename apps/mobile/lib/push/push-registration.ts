import { queryOptions } from '@tanstack/react-query';
import { Platform } from 'react-native';

import { api } from '@/lib/api/client';

import { pushGateway } from './push-gateway';

/**
 * Asks for permission and gives the server this phone's token. It is a query so that it runs once
 * for each start of the app, and again after a failure.
 */
export const pushRegistration = queryOptions({
  queryKey: ['push-registration'],
  staleTime: Infinity,
  async queryFn(): Promise<'registered' | 'denied'> {
    if (!(await pushGateway.requestPermission())) return 'denied';
    const token = await pushGateway.getToken();
    // The server knows two platforms, so the web build counts as the usual one.
    await api.put('/push-token', { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' });
    return 'registered';
  },
});
