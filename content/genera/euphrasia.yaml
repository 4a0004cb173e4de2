scientific_name: Euphrasia
family: Orobanchaceae
common_names:
  de: Augentrost
  en: Eyebrights
intro:
  de: >-
    Die kleinen, bei uns einjährigen Halbschmarotzer wachsen in mageren Rasen. Bastarde und jahreszeitliche
    Formen machen die Gattung schwierig; Kronlänge, Drüsenhaare und Blattzähne sind die wichtigsten
    Merkmale. Der griechische Name bedeutet Frohsinn.
  en: >-
    These small hemiparasites, annual in our area, grow in infertile turf. Hybrids and seasonal
    forms make the genus difficult; corolla length, glandular hairs and leaf teeth are the main
    characters. The Greek name means good cheer.
features:
  - organ: flower
    de: Unterlippe mit drei ausgerandeten Lappen, dunkel gestreift
    en: Lower lip with three notched lobes, dark-streaked
  - organ: flower
    de: Rand der Oberlippe zurückgeschlagen
    en: Edge of the upper lip turned back
  - organ: leaf
    de: Blätter klein, sitzend, grob gezähnt
    en: Leaves small, sessile, coarsely toothed
