id: 418
scientific_name: Leucanthemum vulgare
author: Lam.
synonyms: [Chrysanthemum leucanthemum]
common_names:
  de: Wiesen-Margerite
  de_ch: Gewöhnliche Wiesen-Margerite
  en: Oxeye Daisy
levels: [L1, L2, L3, BRONZE, SILVER]
height_cm: [20, 70]
flowering_months: [5, 9]
red_list:
  ch: LC
  de: '*'
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: flower
    de: Einzelner großer Kopf, weiße Zungen, flache gelbe Scheibe
    en: Single large head, white rays, flat yellow disc
  - organ: leaf
    de: Stängelblätter ungeteilt, am Grund mit verlängerten Zipfeln
    en: Stem leaves undivided, with lengthened lobes at the base
morphology:
  de: >-
    Die Grundblätter sind lang gestielt, spatelig und grob gekerbt. Die länglichen Stängelblätter
    sitzen und sind gesägt bis fiederlappig; an ihrem Grund umfassen schmale, verlängerte Zähne
    den Stängel wie Öhrchen. Die 3–5 cm breiten Köpfe stehen einzeln. Ihre Hüllblätter sind schmal
    braun berandet, Spreublätter und Pappus fehlen.
  en: >-
    The basal leaves are long-stalked, spoon-shaped and coarsely crenate. The oblong stem leaves
    are sessile and serrate to lobed, with narrow, lengthened teeth at the base that clasp the
    stem like auricles. Heads 3–5 cm wide stand singly. Their bracts are narrowly edged brown;
    receptacle scales and pappus are absent.
facts:
  de: >-
    Sie zeigt wenig gedüngte Heuwiesen an und blüht auf frisch angesäten Böschungen oft massenhaft.
    Leucanthemum heißt Weißblume. Von der sehr ähnlichen Fettwiesen-Margerite, die den doppelten
    Chromosomenbestand hat, ist sie nur schwer zu trennen.
  en: >-
    It indicates lightly fertilised hay meadows and often flowers in masses on newly sown banks.
    Leucanthemum means white flower. It is hard to separate from the very similar L. ircutianum,
    which has twice as many chromosomes.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [none]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [white]
  flower_shape: [composite_head]
  flower_size: [20_to_40_mm, over_40_mm]
  inflorescence: [solitary]
  inflorescence_outline: [single]
  flower_count: [one]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [over_20]
  involucre_rows: [overlapping]
  involucre_tips: [dark, papery]
  involucre_hairs: [hairless]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate, basal]
  leaf_shape: [obovate, lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [serrate, crenate]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [rounded]
  leaf_base: [eared, tapering]
  leaf_attachment: [sessile, clasping]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [soft]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless, spreading]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  pappus: [none]
  habitat: [meadow, dry_grassland]
  altitude: [colline, montane, subalpine]
  soil_moisture: [fresh, dry]
  soil_reaction: [neutral]
  light: [sun]
