/** The test logins. With `--empty`, only the admin exists. */
export const LOGINS = {
  referee: { email: 'referee@centrespot.example', fullName: 'Maya Okafor' },
  /** A crewmate of `referee`, for trying two sides of one match. */
  assistant: { email: 'assistant@centrespot.example', fullName: 'Tomás Varela' },
  assigner: { email: 'assigner@centrespot.example', fullName: 'Helen Marsh' },
  admin: { email: 'admin@centrespot.example', fullName: 'Idris Calloway' },
};
