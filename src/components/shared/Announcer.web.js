const HIDDEN = { position: 'absolute', width: 1, height: 1, overflow: 'hidden', clipPath: 'inset(50%)' };

/** A live region is only heard if it was on the page before its text, so keep this mounted. */
export const Announcer = ({ text }) => (
  <div role="status" style={HIDDEN}>
    {text}
  </div>
);
