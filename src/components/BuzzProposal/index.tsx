export function BuzzProposal(_props: {buzzId: string}) {
  return null;
}
