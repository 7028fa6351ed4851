import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { FormScreen } from '../../ui/FormScreen';
import { AuthHeading } from '../auth/AuthHeading';
import { AppealForm } from './AppealForm';
import { NoticeDetails } from './NoticeDetails';
import { getSuspensionNotice } from './open-suspended-screen';

export function SuspendedScreen(): ReactNode {
  const [notice, setNotice] = useState(getSuspensionNotice);
  if (!notice) return <Redirect href="/welcome" />;
  return (
    <FormScreen>
      <AuthHeading
        title="Your account is suspended"
        message="You can’t sign in, and others can’t see your profile or videos."
      />
      <NoticeDetails notice={notice} />
      {notice.appealToken !== null && !notice.appeal && (
        <AppealForm
          appealToken={notice.appealToken}
          onSent={() => setNotice({ ...notice, appeal: { status: 'pending', response: '' } })}
        />
      )}
    </FormScreen>
  );
}
