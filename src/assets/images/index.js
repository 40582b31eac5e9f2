import ballOnTee from './ball-on-tee.webp';
import bunker from './bunker.webp';
import cartPath from './cart-path.webp';
import cherryBlossomHole from './cherry-blossom-hole.webp';
import mistyMorning from './misty-morning.webp';
import sunsetFlag from './sunset-flag.webp';
import welcomeFairway from './welcome-1.webp';
import welcomeGreen from './welcome-2.webp';
import welcomeTerrace from './welcome-3.webp';

export const images = {
  ballOnTee,
  bunker,
  cartPath,
  cherryBlossomHole,
  mistyMorning,
  sunsetFlag,
  welcomeFairway,
  welcomeGreen,
  welcomeTerrace,
};
