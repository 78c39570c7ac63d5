import type { ControlGroup } from '../controlGroup';

export const phoneControls: ControlGroup = {
  title: 'Phone',
  controls: [
    { label: 'Lock screen', run: ({ fakes }) => fakes.lifecycle.setIsForeground(false) },
    { label: 'Unlock screen', run: ({ fakes }) => fakes.lifecycle.setIsForeground(true) },
    { label: 'Fill storage', run: (context) => context.setIsStorageFailing(true) },
    { label: 'Free storage', run: (context) => context.setIsStorageFailing(false) },
    { label: 'Deny notifications', run: ({ fakes }) => fakes.notifier.setAccess('denied') },
  ],
};
