export const settings = {
  business: 'તમારી પેઢી',
  yours: 'તમે અને તમારો ડેટા',
};
