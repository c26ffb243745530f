import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { notificationStore, pressNotification } from '../services/notifier';
import { handOffStore } from '../tablet/handOffs';

export function SystemActivity(): ReactElement {
  const notifications = useStore(notificationStore);
  const handOffs = useStore(handOffStore);
  return (
    <>
      <h3>Notifications</h3>
      {notifications.length === 0 && <small>None</small>}
      {notifications.toReversed().map(notification => (
        <button
          key={notification.id}
          className="entry"
          onClick={() => pressNotification(notification)}
        >
          {notification.title}
          <small>{notification.body}</small>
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
