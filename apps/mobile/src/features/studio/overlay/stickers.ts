import blossom from '../../../../assets/studio/stickers/blossom.webp';
import butterfly from '../../../../assets/studio/stickers/butterfly.webp';
import cat from '../../../../assets/studio/stickers/cat.webp';
import coffee from '../../../../assets/studio/stickers/coffee.webp';
import confetti from '../../../../assets/studio/stickers/confetti.webp';
import cool from '../../../../assets/studio/stickers/cool.webp';
import crown from '../../../../assets/studio/stickers/crown.webp';
import crying from '../../../../assets/studio/stickers/crying.webp';
import dog from '../../../../assets/studio/stickers/dog.webp';
import eyes from '../../../../assets/studio/stickers/eyes.webp';
import fire from '../../../../assets/studio/stickers/fire.webp';
import heart from '../../../../assets/studio/stickers/heart.webp';
import hundred from '../../../../assets/studio/stickers/hundred.webp';
import joy from '../../../../assets/studio/stickers/joy.webp';
import landscape from '../../../../assets/studio/stickers/landscape.webp';
import love from '../../../../assets/studio/stickers/love.webp';
import party from '../../../../assets/studio/stickers/party.webp';
import pizza from '../../../../assets/studio/stickers/pizza.webp';
import rainbow from '../../../../assets/studio/stickers/rainbow.webp';
import rocket from '../../../../assets/studio/stickers/rocket.webp';
import shocked from '../../../../assets/studio/stickers/shocked.webp';
import skull from '../../../../assets/studio/stickers/skull.webp';
import sparkles from '../../../../assets/studio/stickers/sparkles.webp';
import star from '../../../../assets/studio/stickers/star.webp';

/** Drafts store these keys. */
export const STICKERS = {
  joy,
  love,
  cool,
  party,
  crying,
  shocked,
  heart,
  fire,
  sparkles,
  hundred,
  eyes,
  skull,
  crown,
  confetti,
  rainbow,
  star,
  blossom,
  butterfly,
  cat,
  dog,
  pizza,
  coffee,
  rocket,
  landscape,
};
export type StickerName = keyof typeof STICKERS;
