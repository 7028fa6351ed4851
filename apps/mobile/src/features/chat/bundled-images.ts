import adore from '../../../assets/chat/adore.png';
import bravo from '../../../assets/chat/bravo.gif';
import cake from '../../../assets/chat/cake.png';
import cool from '../../../assets/chat/cool.png';
import crown from '../../../assets/chat/crown.png';
import eyes from '../../../assets/chat/eyes.png';
import fire from '../../../assets/chat/fire.gif';
import hello from '../../../assets/chat/hello.gif';
import hundred from '../../../assets/chat/hundred.png';
import joy from '../../../assets/chat/joy.png';
import lol from '../../../assets/chat/lol.gif';
import love from '../../../assets/chat/love.gif';
import melting from '../../../assets/chat/melting.png';
import night from '../../../assets/chat/night.gif';
import nope from '../../../assets/chat/nope.gif';
import party from '../../../assets/chat/party.gif';
import pleading from '../../../assets/chat/pleading.png';
import popcorn from '../../../assets/chat/popcorn.png';
import rainbow from '../../../assets/chat/rainbow.png';
import rocket from '../../../assets/chat/rocket.png';
import sad from '../../../assets/chat/sad.gif';
import skull from '../../../assets/chat/skull.png';
import sparkles from '../../../assets/chat/sparkles.png';
import thanks from '../../../assets/chat/thanks.gif';
import thinking from '../../../assets/chat/thinking.png';
import unicorn from '../../../assets/chat/unicorn.png';
import wow from '../../../assets/chat/wow.gif';
import yes from '../../../assets/chat/yes.gif';

export interface BundledImage {
  /** The `body` of the message. Stored messages refer to it, so it never changes. */
  name: string;
  label: string;
  source: number;
}

export const BUNDLED_IMAGES: Record<'gif' | 'sticker', BundledImage[]> = {
  gif: [
    { name: 'hello', label: 'Hello GIF', source: hello },
    { name: 'lol', label: 'LOL GIF', source: lol },
    { name: 'love', label: 'Love it GIF', source: love },
    { name: 'yes', label: 'Yes GIF', source: yes },
    { name: 'nope', label: 'Nope GIF', source: nope },
    { name: 'wow', label: 'Wow GIF', source: wow },
    { name: 'party', label: 'Party GIF', source: party },
    { name: 'fire', label: 'So good GIF', source: fire },
    { name: 'sad', label: 'Oh no GIF', source: sad },
    { name: 'thanks', label: 'Thanks GIF', source: thanks },
    { name: 'bravo', label: 'Bravo GIF', source: bravo },
    { name: 'night', label: 'Good night GIF', source: night },
  ],
  sticker: [
    { name: 'adore', label: 'Heart eyes sticker', source: adore },
    { name: 'joy', label: 'Tears of joy sticker', source: joy },
    { name: 'cool', label: 'Sunglasses sticker', source: cool },
    { name: 'pleading', label: 'Pleading sticker', source: pleading },
    { name: 'thinking', label: 'Thinking sticker', source: thinking },
    { name: 'melting', label: 'Melting sticker', source: melting },
    { name: 'skull', label: 'Skull sticker', source: skull },
    { name: 'hundred', label: 'Hundred sticker', source: hundred },
    { name: 'sparkles', label: 'Sparkles sticker', source: sparkles },
    { name: 'eyes', label: 'Eyes sticker', source: eyes },
    { name: 'crown', label: 'Crown sticker', source: crown },
    { name: 'rocket', label: 'Rocket sticker', source: rocket },
    { name: 'popcorn', label: 'Popcorn sticker', source: popcorn },
    { name: 'unicorn', label: 'Unicorn sticker', source: unicorn },
    { name: 'cake', label: 'Birthday cake sticker', source: cake },
    { name: 'rainbow', label: 'Rainbow sticker', source: rainbow },
  ],
};
