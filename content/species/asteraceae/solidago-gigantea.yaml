id: 710
scientific_name: Solidago gigantea
author: Aiton
synonyms: [Solidago serotina]
common_names:
  de: Riesen-Goldrute
  de_ch: Spätblühende Goldrute
  en: Early Goldenrod
levels: [L2, L3, SILVER]
height_cm: [50, 180]
flowering_months: [8, 10]
red_list:
  ch: null
  de: nb
origin:
  ch: N
  de: N
is_toxic: false
toxicity_rejection: The listed hazard is allergy in sensitive people, not poisoning.
key_features:
  - organ: stem
    de: Stängel unterhalb der Rispe kahl, bereift, oft rötlich
    en: Stem hairless below the panicle, with a bloom, often reddish
  - organ: flower
    de: Gelbe Bogenrispe, Zungen länger als die Röhrenblüten
    en: Arching yellow panicle, rays longer than the disc florets
morphology:
  de: >-
    Der glatte, oft purpurn überlaufene Stängel trägt einen abwischbaren, bläulich weißen Reif
    und ist nur im Blütenstand behaart. Die lanzettlichen, scharf gesägten Blätter sind kahl oder
    lediglich auf den Nerven der Unterseite behaart. Die Köpfchen der eher gedrungenen Rispe haben
    eine 3–4 mm lange Hülle und deutlich vorstehende Zungen.
  en: >-
    The smooth, often purple-flushed stem has a bluish-white bloom that rubs off and is hairy
    only within the inflorescence. The lanceolate, sharply serrate leaves are hairless, or hairy
    just on the veins beneath. Heads in the rather compact panicle have an involucre 3–4 mm long
    and clearly projecting rays.
facts:
  de: >-
    Trotz ihres Namens bleibt sie oft kleiner als die Kanadische Goldrute. Sie stammt ebenfalls
    aus Nordamerika, liebt es aber feuchter und bedrängt Auen und Riedwiesen. Als Merkhilfe taugt:
    gigantea ist glatt.
  en: >-
    Despite its epithet it is often shorter than Canadian Goldenrod. It too comes from North America,
    but likes damper ground and invades floodplains and fen meadows. To remember it: gigantea
    is glabrous.
traits:
  plant_group: [herb]
  growth_form: [upright]
  life_span: [perennial]
  underground_organ: [rhizome]
  runners: [below_ground]
  scent: [none]
  milky_sap: [none]
  armature: [none]
  flower_color: [yellow]
  flower_shape: [composite_head]
  flower_shade: [bright]
  flower_size: [5_to_10_mm, under_5_mm]
  inflorescence: [panicle]
  inflorescence_outline: [spray]
  inflorescence_size: [over_10_cm]
  flower_count: [over_20]
  flower_orientation: [upright]
  flower_sex: [bisexual]
  head_florets: [rays_and_disc]
  ray_count: [9_to_20]
  involucre_rows: [overlapping]
  involucre_tips: [plain]
  involucre_hairs: [hairless]
  receptacle_scales: [absent]
  leaf_arrangement: [alternate]
  leaf_shape: [lanceolate]
  leaf_division: [simple]
  foliage_type: [willow_like]
  leaf_margin: [serrate]
  leaf_length: [5_to_15_cm]
  leaf_tip: [long_pointed]
  leaf_base: [tapering]
  leaf_attachment: [sessile]
  leaf_venation: [parallel]
  leaf_hairs: [hairless]
  leaf_color: [green]
  leaf_underside: [green, blue_green]
  leaf_texture: [soft]
  basal_rosette: [absent]
  stipules: [none]
  stem_section: [round]
  stem_hairs: [hairless]
  stem_branching: [above]
  stem_leafiness: [leafy]
  fruit_type: [achene]
  fruit_shape: [elongated]
  fruit_appendage: [hair_tuft]
  pappus: [simple_hairs]
  habitat: [ruderal, wetland, forest_edge]
  altitude: [colline]
  soil_moisture: [damp, fresh]
  soil_reaction: [neutral]
  light: [sun, half_shade]
