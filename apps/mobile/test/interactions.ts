import { screen, userEvent } from '@testing-library/react-native';

type Role = Parameters<typeof screen.findByRole>[0];

export async function pressControl(name: string | RegExp, role: Role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function fillField(label: string | RegExp, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
