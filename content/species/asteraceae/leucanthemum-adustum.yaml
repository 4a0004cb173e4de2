id: 417
scientific_name: Leucanthemum adustum
author: (W. D. J. Koch) Gremli
synonyms: [Chrysanthemum adustum]
common_names:
  de: Berg-Margerite
  de_ch: Berg-Wiesen-Margerite
  en: Mountain Oxeye Daisy
levels: [L3]
height_cm: [20, 60]
flowering_months: [6, 8]
red_list:
  ch: LC
  de: V
origin:
  ch: I
  de: I
is_toxic: false
key_features:
  - organ: leaf
    de: Stängelblätter dicklich, gleichmäßig gesägt, am Grund ohne Zipfel
    en: Stem leaves thickish, evenly serrate, without basal lobes
  - organ: flower
    de: Großer weißstrahliger Kopf, Hüllblätter schwarzbraun berandet
    en: Large white-rayed head, bracts edged blackish brown
morphology:
  de: >-
    Der meist einköpfige Stängel ist im oberen Drittel fast blattlos. Die etwas fleischigen, länglich
    lanzettlichen Stängelblätter sitzen mit verschmälertem oder abgerundetem Grund; ihre Zähne
    werden zur Basis hin nicht länger. Der Kopf ist 4–6 cm breit und hat dunkel gesäumte Hüllblätter.
    Die Randfrüchte tragen gewöhnlich ein schiefes Krönchen.
  en: >-
    The usually one-headed stem is almost leafless in its upper third. The slightly fleshy, oblong-lanceolate
    stem leaves are sessile with a narrowed or rounded base, and their teeth do not lengthen towards
    it. The head is 4–6 cm wide with dark-bordered bracts. The outer fruits usually carry a lopsided
    little crown.
facts:
  de: >-
    Sie vertritt die Wiesen-Margerite in steinigen, sonnigen Kalkrasen der Berge und besitzt sechs
    Chromosomensätze. Adustum heißt angebrannt: Die Ränder der Hüllblätter sehen aus, als wären
    sie angesengt worden.
  en: >-
    It replaces the common Oxeye Daisy in stony, sunny limestone turf in the mountains and has
    six sets of chromosomes. Adustum means scorched: the edges of the bracts look as though they
    had been singed.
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
  flower_size: [over_40_mm]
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
  leaf_shape: [lanceolate, obovate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [serrate]
  leaf_length: [2_to_5_cm, 5_to_15_cm]
  leaf_tip: [pointed, rounded]
  leaf_base: [tapering, rounded]
  leaf_attachment: [sessile]
  leaf_venation: [pinnate]
  leaf_hairs: [hairless, sparse]
  leaf_color: [green]
  leaf_underside: [green]
  leaf_texture: [fleshy]
  basal_rosette: [present]
  stipules: [none]
  stem_section: [ridged]
  stem_hairs: [hairless, spreading]
  stem_branching: [unbranched]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [none]
  pappus: [scales]
  habitat: [alpine_grassland, dry_grassland, rock]
  altitude: [montane, subalpine]
  soil_moisture: [dry, fresh]
  soil_reaction: [calcareous]
  light: [sun]
