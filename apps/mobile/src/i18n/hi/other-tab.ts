export const otherTab = {
  title: 'Deal Book दूसरे टैब में खुली है',
  message: 'वहीं काम करें, या वह टैब बंद कर दें तो बही यहाँ खुल जाएगी।',
};
