import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import type { StateCreator } from 'zustand';

const mockStoreResets = new Set<() => void>();

// zustand stores are module state, so each test starts by restoring their initial values.
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  function createResettableStore(initializer: StateCreator<unknown>) {
    const store = zustand.create(initializer);
    mockStoreResets.add(() => store.setState(store.getInitialState(), true));
    return store;
  }
  return { ...zustand, create: createResettableStore };
});

// The ScrollView mock has no native tag, which an animated ref needs.
jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);

notifyManager.setNotifyFunction((notifyObserver) => void act(notifyObserver));
configure({ asyncUtilTimeout: 3000 });

beforeEach(() => mockStoreResets.forEach((resetStore) => resetStore()));
