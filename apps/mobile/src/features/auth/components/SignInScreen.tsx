import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ContentScrollView } from '@/shared/components/layout/ContentScrollView';
import { KeyboardAvoider } from '@/shared/components/layout/KeyboardAvoider';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

/** Keeps the button above the keyboard, because a number pad has no return key on iOS. */
const HINT_AND_BUTTON_HEIGHT = 140;

export function SignInScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(submittedEmail: string): void {
    setEmail(submittedEmail);
    setIsCodeSent(true);
  }

  return (
    <KeyboardAvoider bottomInset={insets.bottom}>
      <View
        role="main"
        className="flex-1"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <ContentScrollView
          fieldMargin={HINT_AND_BUTTON_HEIGHT}
          contentClassName="w-full max-w-[432px] grow justify-center gap-6 self-center p-6"
        >
          {isCodeSent ? (
            <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
          ) : (
            <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
          )}
        </ContentScrollView>
      </View>
    </KeyboardAvoider>
  );
}
