import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useBackend } from '../../context/account';

/** What the backend says of itself to anyone. It is empty until then, and while it cannot be reached. */
export function useService() {
  const loadBackend = useBackend();
  const [service, setService] = useState(null);
  useFocusEffect(
    useCallback(() => {
      loadBackend()
        .then((backend) => backend.describeService())
        .then(setService, () => {});
    }, [loadBackend]),
  );
  return service ?? {};
}
