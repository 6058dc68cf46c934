import { useRef, useState } from 'react';
import Button from '../../components/controls/Button';
import IconButton from '../../components/controls/IconButton';
import Toggle from '../../components/controls/Toggle';
import ErrorNotice from '../../components/feedback/ErrorNotice';
import Notice from '../../components/feedback/Notice';
import Field from '../../components/fields/Field';
import useSession from '../../hooks/data/useSession';
import useTask from '../../hooks/tasks/useTask';

const SignInForm = () => {
  const { notice, rememberedUsername, signIn } = useSession();
  const passwordField = useRef(null);
  const [username, setUsername] = useState(rememberedUsername ?? '');
  const [password, setPassword] = useState('');
  const [remember, setRemember] = useState(Boolean(rememberedUsername));
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const [hasTried, setHasTried] = useState(false);

  const attempt = useTask(async () => {
    setHasTried(true);
    if (username.trim() && password) {
      await signIn({ username: username.trim(), password, remember });
    }
  });

  return (
    <>
      {notice && !hasTried && (
        <Notice
          tone="warning"
          title={notice}
          detail="Your drafts are saved on this device."
        />
      )}
      <ErrorNotice error={attempt.error} />
      <Field
        label="Username"
        value={username}
        onChangeText={setUsername}
        onSubmit={() => passwordField.current.focus()}
        error={hasTried && !username.trim() && 'Enter your username.'}
        autoComplete="username"
        returnKeyType="next"
      />
      <Field
        ref={passwordField}
        label="Password"
        value={password}
        onChangeText={setPassword}
        onSubmit={attempt.run}
        error={hasTried && !password && 'Enter your password.'}
        secureTextEntry={!isPasswordShown}
        autoComplete="current-password"
        returnKeyType="go"
        accessory={
          <IconButton
            icon={isPasswordShown ? 'eye-off-outline' : 'eye-outline'}
            label={isPasswordShown ? 'Hide password' : 'Show password'}
            onPress={() => setIsPasswordShown(!isPasswordShown)}
          />
        }
      />
      <Toggle
        label="Remember username"
        value={remember}
        onChange={setRemember}
      />
      <Button label="Sign in" isBusy={attempt.isBusy} onPress={attempt.run} />
    </>
  );
};

export default SignInForm;
