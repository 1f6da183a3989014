import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(submittedEmail: string): void {
    setEmail(submittedEmail);
    setIsCodeSent(true);
  }

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1">
      <View
        role="main"
        className="flex-1"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow justify-center p-6"
        >
          <View className="w-full max-w-sm gap-6 self-center">
            {isCodeSent ? (
              <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
            ) : (
              <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
            )}
          </View>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}
