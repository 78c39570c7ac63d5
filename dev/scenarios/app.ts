import type { Scenario } from './scenario';

export const appScenarios: Scenario[] = [
  { name: 'app-splash', path: '/', beforeLaunch: () => new Promise(() => {}) },
  {
    name: 'app-database-error',
    path: '/',
    beforeLaunch: () => Promise.reject(new Error('Simulated failure to open the database')),
  },
  {
    name: 'app-unexpected-error',
    path: '/ride',
    async prepare({ services, fakes }) {
      await services.location.requestAccess();
      services.recorder.startRide();
      await fakes.time.advanceAsync(5000);
      services.RouteMap = () => {
        throw new Error('Simulated render failure');
      };
    },
  },
  { name: 'app-unknown-route', path: '/no-such-screen' },
];
