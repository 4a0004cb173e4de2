scientific_name: Viola
family: Violaceae
common_names:
  de: Veilchen und Stiefmütterchen
  en: Violets and pansies
intro:
  de: >-
    Bei den Veilchen weisen die seitlichen Kronblätter meist abwärts, bei den Stiefmütterchen
    aufwärts. Danach prüft man, ob ein beblätterter Stängel oder Ausläufer vorhanden sind, und
    betrachtet Sporn, Kelch und Nebenblätter.
  en: >-
    In violets the side petals usually point downwards, in pansies upwards. Next check whether
    there is a leafy stem or runners, and look at the spur, sepals and stipules.
features:
  - organ: flower
    de: Gespornte Einzelblüten auf Stielen mit zwei Vorblättern
    en: Solitary spurred flowers on stalks with two bracteoles
  - organ: leaf
    de: Nebenblätter oft gefranst oder fiederspaltig
    en: Stipules often fringed or pinnately cut
