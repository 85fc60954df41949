import { Missing } from '@/components/ui/Missing';

export default function NotFoundRoute() {
  return <Missing what="page" />;
}
