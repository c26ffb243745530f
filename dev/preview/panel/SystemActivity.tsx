import type { ReactElement } from 'react';
import { notificationStore, pressNotification } from '../services/notifier';
import { handOffStore } from '../tablet/handOffs';
import { useStoreValue } from '../tablet/Store';

export function SystemActivity(): ReactElement {
  const notifications = useStoreValue(notificationStore);
  const handOffs = useStoreValue(handOffStore);
  return (
    <>
      <h3>Notifications</h3>
      {notifications.length === 0 && <small>None</small>}
      {notifications.toReversed().map(({ id, title, body }) => (
        <button
          key={id}
          className="entry"
          onClick={() => pressNotification(id)}
        >
          {title}
          <small>{body}</small>
        </button>
      ))}
      <h3>Handed to the system</h3>
      {handOffs.length === 0 && <small>Nothing yet</small>}
      {handOffs.toReversed().map(({ title, detail }, index) => (
        <div key={index} className="entry">
          {title}
          <small title={detail}>{detail}</small>
        </div>
      ))}
    </>
  );
}
